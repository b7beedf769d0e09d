export const TEMP_UNITS = ['C', 'F'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

export const WEATHER_ICONS = [
  'sun',
  'moon',
  'cloud-sun',
  'cloud-moon',
  'cloud',
  'smog',
  'cloud-rain',
  'cloud-showers-heavy',
  'snowflake',
  'cloud-bolt',
  'temperature-half',
] as const;
type WeatherIcon = (typeof WEATHER_ICONS)[number];

export interface WeatherSnapshot {
  lat: number;
  lon: number;
  tempC: number;
  condition: string;
  icon: WeatherIcon;
  fetchedAt: string;
}

interface Sky {
  wmoCodes: number[];
  condition: string;
  icon: WeatherIcon;
  nightIcon?: WeatherIcon;
}

const skies: Sky[] = [
  { wmoCodes: [0, 1], condition: 'Clear', icon: 'sun', nightIcon: 'moon' },
  {
    wmoCodes: [2],
    condition: 'Partly cloudy',
    icon: 'cloud-sun',
    nightIcon: 'cloud-moon',
  },
  { wmoCodes: [3], condition: 'Overcast', icon: 'cloud' },
  { wmoCodes: [45, 48], condition: 'Fog', icon: 'smog' },
  { wmoCodes: [51, 53, 55, 56, 57], condition: 'Drizzle', icon: 'cloud-rain' },
  { wmoCodes: [61, 63, 65, 66, 67], condition: 'Rain', icon: 'cloud-rain' },
  { wmoCodes: [80, 81, 82], condition: 'Showers', icon: 'cloud-showers-heavy' },
  { wmoCodes: [71, 73, 75, 77, 85, 86], condition: 'Snow', icon: 'snowflake' },
  { wmoCodes: [95, 96, 99], condition: 'Thunderstorm', icon: 'cloud-bolt' },
];

export function describeSky(
  wmoCode: number,
  isDay: boolean,
): Pick<WeatherSnapshot, 'condition' | 'icon'> {
  const sky = skies.find(({ wmoCodes }) => wmoCodes.includes(wmoCode));
  if (!sky) {
    return { condition: 'Temperature', icon: 'temperature-half' };
  }
  return {
    condition: sky.condition,
    icon: isDay ? sky.icon : (sky.nightIcon ?? sky.icon),
  };
}

export function formatTemperature(tempC: number, unit: TempUnit): string {
  return `${Math.round(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC)}°${unit}`;
}
