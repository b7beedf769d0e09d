import { array, object, string, type InferType } from 'yup';
import type { CricketMatch } from 'src/domain/sources/cricket';
import type { CricketSource } from 'src/services/sources';
import { requestJson } from './http';

const statuses = { pre: 'upcoming', in: 'live', post: 'finished' } as const;

const scoreboardSchema = object({
  sports: array(
    object({ leagues: array(object({ events: array() })) }),
  ).required(),
});

const teamSchema = object({
  displayName: string().required(),
  abbreviation: string().nullable(),
  score: string().max(200).nullable(),
});

const eventSchema = object({
  id: string().required(),
  status: string().oneOf(['pre', 'in', 'post']).required(),
  competitors: array(teamSchema).length(2).required(),
});

type Team = InferType<typeof teamSchema>;

/** "161/5 (18/20 ov, target 156)" gives "IND 161/5". */
function runsOf({ displayName, abbreviation, score }: Team): string[] {
  const runs = score?.split('(')[0].trim();
  return runs ? [`${abbreviation || displayName} ${runs}`] : [];
}

/** When both sides show overs, the one with a target is batting. */
function oversOf(teams: Team[]): string {
  const scores = teams.map(team => team.score ?? '');
  const batting =
    scores.find(score => score.includes('target')) ?? scores.join(' ');
  return /([\d./]+) ov/.exec(batting)?.[1] ?? '';
}

function toMatch({
  id,
  status,
  competitors,
}: InferType<typeof eventSchema>): CricketMatch {
  return {
    matchId: id,
    teamA: competitors[0].displayName,
    teamB: competitors[1].displayName,
    scoreText: competitors.flatMap(runsOf).join(' · '),
    overs: oversOf(competitors),
    status: statuses[status],
    updatedAt: new Date().toISOString(),
  };
}

export function createCricketSource(url: string): CricketSource {
  return {
    async live() {
      const { sports } = await requestJson({ url }, scoreboardSchema);
      const events = sports
        .flatMap(sport => sport.leagues ?? [])
        .flatMap(league => league.events ?? []);
      // The format is undocumented, so one odd match must not drop the rest.
      const readable = events.filter(event => eventSchema.isValidSync(event));
      if (readable.length === 0 && events.length > 0) {
        throw new Error('No match in the scoreboard could be read');
      }
      return readable.map(event => toMatch(eventSchema.cast(event)));
    },
  };
}
