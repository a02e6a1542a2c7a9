export const sets = {
  weight: '{{value}} {{unit}}',
  unweighted: {
    reps_one: '{{list}} rep',
    reps_other: '{{list}} reps',
    seconds_one: '{{list}} s',
    seconds_other: '{{list}} s',
  },
  weighted: { reps: '{{list}} × {{weight}}', seconds: '{{list}} s with {{weight}}' },
};
