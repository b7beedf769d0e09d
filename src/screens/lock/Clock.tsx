import { StyleSheet, View } from 'react-native';
import { Label } from 'src/components/Label';
import { longDate, timeOfDay } from 'src/domain/time/wallClock';
import { useClock } from 'src/hooks/useClock';
import { gap } from 'src/theme';

export function Clock() {
  const time = useClock(timeOfDay);
  const date = useClock(longDate);
  const [digits, period] = time.split(' ');
  return (
    <View accessible role="timer" aria-label={`${time}, ${date}`}>
      <View style={styles.time}>
        <Label kind="clock" allowFontScaling={false}>
          {digits}
        </Label>
        {period && <Label kind="subheading">{period}</Label>}
      </View>
      <Label kind="subheading" centred numberOfLines={1} adjustsFontSizeToFit>
        {date}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: gap.sm,
  },
});
