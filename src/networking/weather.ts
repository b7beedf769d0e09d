import { number, object } from 'yup';
import { describeSky } from 'src/domain/sources/weather';
import type { WeatherSource } from 'src/services/sources';
import { requestJson } from './http';

const forecastSchema = object({
  current: object({
    temperature_2m: number().required(),
    weather_code: number().required(),
    is_day: number().required(),
  }).required(),
});

const toAboutAKilometre = (degrees: number) => Number(degrees.toFixed(2));

export function createWeatherSource(url: string): WeatherSource {
  return {
    async at(exactLat, exactLon) {
      const lat = toAboutAKilometre(exactLat);
      const lon = toAboutAKilometre(exactLon);
      const params = {
        latitude: lat,
        longitude: lon,
        current: 'temperature_2m,weather_code,is_day',
      };
      const { current } = await requestJson({ url, params }, forecastSchema);
      return {
        lat,
        lon,
        tempC: current.temperature_2m,
        ...describeSky(current.weather_code, current.is_day === 1),
        fetchedAt: new Date().toISOString(),
      };
    },
  };
}
