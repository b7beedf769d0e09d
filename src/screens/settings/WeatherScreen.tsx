import { Footnote } from 'src/components/Footnote';
import { Page } from 'src/components/Page';
import { RadioCard } from 'src/components/RadioCard';
import { Scroller } from 'src/components/Scroller';
import { TEMP_UNITS } from 'src/domain/sources/weather';
import { useSetting } from 'src/hooks/useSetting';
import { PermissionBanner } from './PermissionBanner';

const unitCopy = {
  C: { title: 'Celsius (°C)' },
  F: { title: 'Fahrenheit (°F)' },
};

export function WeatherScreen() {
  const [unit, setUnit] = useSetting('tempUnit');
  return (
    <Page title="Weather">
      <Scroller>
        <PermissionBanner
          permission="location"
          text="Local weather needs your rough location."
        />
        <RadioCard
          title="Unit"
          options={TEMP_UNITS}
          copy={unitCopy}
          value={unit}
          onChange={setUnit}
        />
        <Footnote>
          Weather updates every 30 minutes while the phone is online and its
          Location switch is on.
        </Footnote>
      </Scroller>
    </Page>
  );
}
