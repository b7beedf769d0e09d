export const MATCH_STATUSES = ['upcoming', 'live', 'finished'] as const;

export interface CricketMatch {
  matchId: string;
  teamA: string;
  teamB: string;
  scoreText: string;
  overs: string;
  status: (typeof MATCH_STATUSES)[number];
  updatedAt: string;
}
