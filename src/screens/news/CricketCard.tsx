import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { Label } from 'src/components/Label';
import type { CricketMatch } from 'src/domain/sources/cricket';
import { MINUTE, timeOfDay } from 'src/domain/time/wallClock';
import { useApp } from 'src/hooks/useApp';
import { useCached } from 'src/hooks/useCached';
import { useClock } from 'src/hooks/useClock';
import { gap } from 'src/theme';

const STAMP_AFTER_MS = 5 * MINUTE;

function Match({ teamA, teamB, scoreText, overs }: CricketMatch) {
  return (
    <View accessible>
      <Label kind="smallStrong">{`${teamA} v ${teamB}`}</Label>
      {scoreText ? <Label kind="small">{scoreText}</Label> : null}
      <Label kind="caption" ink="accentText">
        {overs ? `Live · ${overs} overs` : 'Live'}
      </Label>
    </View>
  );
}

export function CricketCard() {
  const {
    value: matches,
    fetchedAt,
    unreachable,
  } = useCached(useApp().cricket);
  const stamp = useClock(clock =>
    matches && Math.abs(clock.now - fetchedAt) > STAMP_AFTER_MS
      ? `Updated ${timeOfDay(clock, fetchedAt)}`
      : '',
  );
  return (
    <Card>
      <View style={styles.body}>
        <View style={styles.header}>
          <Label role="heading" kind="caption" ink="mutedText">
            Cricket
          </Label>
          <Label kind="caption" ink="warningText">
            {stamp}
          </Label>
        </View>
        {!matches && (
          <Label kind="small">
            {unreachable ? 'Scores can’t be loaded now' : 'Loading scores'}
          </Label>
        )}
        {matches?.length === 0 && <Label kind="small">No live matches</Label>}
        {matches?.map(match => (
          <Match key={match.matchId} {...match} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: gap.sm, padding: gap.md },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
