export const food = {
  allergens: {
    title: 'Allergies and intolerances',
    question: 'Anything you need to avoid?',
    help: 'We never plan a recipe that contains these. Brands differ, so check the labels on what you buy too.',
    none: 'None',
    summary: 'Avoiding {{allergens}}',
  },
  household: {
    title: 'Dinner for',
    question: 'How many do you cook dinner for?',
    size_one: 'Just me',
    size_other: '{{count}}, including me',
    decrease: 'Fewer people',
    increase: 'More people',
    summary: 'Dinner for {{size}}',
  },
  plannedMeals: { question: 'Which meals shall we plan?', none: 'No meals planned' },
};
