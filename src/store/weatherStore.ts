import { number, object, string } from 'yup';
import { youngerThan } from 'src/domain/sources/freshness';
import {
  WEATHER_ICONS,
  type WeatherSnapshot,
} from 'src/domain/sources/weather';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import { createCachedSource } from './cachedSource';
import type { NetworkStore } from './networkStore';

export function createWeatherStore(services: Services, network: NetworkStore) {
  return createCachedSource<WeatherSnapshot>(services, network, {
    key: 'weather',
    schema: object({
      lat: number().required(),
      lon: number().required(),
      tempC: number().required(),
      condition: string().required(),
      icon: string().oneOf(WEATHER_ICONS).required(),
      fetchedAt: string().required(),
    }).required(),
    isFresh: youngerThan(30 * MINUTE),
    async load() {
      const { lat, lon } = await services.system.locate();
      network.requireMayRequest();
      return services.sources.weather.at(lat, lon);
    },
  });
}
