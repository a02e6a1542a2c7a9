import type { Tip } from '@/domain/catalog/schema';

/** Model-written. Tips are not filtered by profile, so each must suit a vegan diet and pregnancy. */
export const tips: Tip[] = [
  {
    id: 'add-one-vegetable',
    text: 'Add one more vegetable to a meal you already make. A handful of peas or spinach is a good start.',
  },
  {
    id: 'frozen-counts',
    text: 'Frozen vegetables are about as nourishing as fresh, and they are already chopped. Cook them until piping hot.',
  },
  {
    id: 'portion-is-a-handful',
    text: 'A portion of fruit or vegetables is about 80 g, or one good handful. Five a day is a useful aim.',
  },
  {
    id: 'mix-colours',
    text: 'Different colours bring different nutrients. See if you can get three on your plate tonight.',
  },
  {
    id: 'water-in-sight',
    text: 'Keep a glass or bottle of water where you can see it. It is easier to drink what is within reach.',
  },
  {
    id: 'drink-around-exercise',
    text: 'Have a glass of water before you exercise and another afterwards, and more on hot days.',
  },
  {
    id: 'protein-each-meal',
    text: 'Include some protein at each meal. Beans, lentils, tofu, nuts and seeds all count.',
  },
  {
    id: 'iron-with-vitamin-c',
    text: 'Vitamin C helps you absorb iron from plants. Pair lentils or beans with peppers, broccoli or a squeeze of lemon.',
  },
  {
    id: 'tea-between-meals',
    text: 'Tea and coffee make iron harder to absorb. If you drink them, leave an hour either side of a meal.',
  },
  {
    id: 'try-wholegrain',
    text: 'Wholegrain bread, rice and pasta bring more fibre. Half wholegrain and half white is an easy way in.',
  },
  {
    id: 'fibre-gradually',
    text: 'Build up fibre over a few weeks, and drink a little more as you do. Your gut likes time to adjust.',
  },
  {
    id: 'tinned-beans',
    text: 'Keep a few tins of beans in the cupboard. They turn soup, salad or toast into a meal in minutes.',
  },
  {
    id: 'cook-double',
    text: 'Cook double when you have the energy, and freeze the rest for an evening when you don’t.',
  },
  {
    id: 'store-leftovers',
    text: 'Get leftovers into the fridge within two hours and eat them within two days. Reheat once, until steaming.',
  },
  {
    id: 'cool-rice-quickly',
    text: 'Cool leftover rice within an hour, keep it in the fridge and use it by the next day.',
  },
  {
    id: 'wash-produce',
    text: 'Rinse fruit, vegetables and fresh herbs under running water before you use them.',
  },
  {
    id: 'carry-a-snack',
    text: 'Put a snack in your bag before a long day. A banana or a few oatcakes will travel well.',
  },
  {
    id: 'regular-meals',
    text: 'Regular meals help keep your energy steady. On a full day, put lunch in your diary.',
  },
  {
    id: 'sit-down-to-eat',
    text: 'Try one meal today sitting down, away from a screen. It is easier to taste it and notice what you need.',
  },
  {
    id: 'fortified-plant-drinks',
    text: 'If you use a plant drink, look for added calcium, iodine and vitamin B12. Organic ones often have none.',
  },
  {
    id: 'plant-calcium',
    text: 'Calcium helps keep bones strong. Calcium-set tofu, kale, pak choi and fortified soya drinks are good sources.',
  },
  {
    id: 'plant-omega-3',
    text: 'Walnuts, chia seeds and ground flaxseed provide omega-3 fat. Scatter a spoonful over breakfast.',
  },
  {
    id: 'unsaturated-oils',
    text: 'Olive and rapeseed oils are rich in unsaturated fat, which is good for your heart. Both suit everyday cooking.',
  },
  {
    id: 'oil-with-vegetables',
    text: 'A little oil helps you absorb the vitamins in carrots and leafy greens, so dress that salad.',
  },
  {
    id: 'flavour-before-salt',
    text: 'If a dish tastes flat, try lemon, garlic or a pinch of spice before more salt.',
  },
  {
    id: 'fruit-in-view',
    text: 'Keep fruit where you will see it. We tend to eat whatever is easiest to reach.',
  },
  {
    id: 'whole-fruit',
    text: 'Whole fruit keeps the fibre that juicing leaves behind. Juice and smoothies count as one portion a day.',
  },
  {
    id: 'carbohydrates-fuel',
    text: 'Carbohydrates fuel your muscles and your brain. Toast or a banana an hour before a workout can help.',
  },
  {
    id: 'plan-three-dinners',
    text: 'Plan just three dinners before you shop. It saves decisions and leaves room for the week to change.',
  },
  {
    id: 'fallback-meal',
    text: 'Have one ten-minute meal you can always make from the cupboard. Beans on toast is a proper dinner.',
  },
  {
    id: 'appetite-varies',
    text: 'Appetite changes with sleep, activity and hormones. Being hungrier on some days is normal.',
  },
  {
    id: 'pattern-over-time',
    text: 'What you eat over weeks matters more than any one meal. There is room for food you simply enjoy.',
  },
];
