import type { Tip } from '@/domain/catalog/schema';

/** Model-written, with doses and limits from NHS advice. Every food that a tip recommends must be vegan. */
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
    allergens: ['peanut', 'treeNut', 'soy', 'sesame'],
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
    allergens: ['gluten', 'soy'],
  },
  {
    id: 'fibre-gradually',
    text: 'Build up fibre over a few weeks, and drink a little more as you do. Your gut likes time to adjust.',
  },
  {
    id: 'tinned-beans',
    text: 'Keep a few tins of beans in the cupboard. They turn soup or salad into a meal in minutes.',
    allergens: ['sulphite'],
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
    text: 'Put a snack in your bag before a long day. A banana or an apple will travel well.',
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
    allergens: ['soy'],
  },
  {
    id: 'plant-omega-3',
    text: 'Walnuts, chia seeds and ground flaxseed provide omega-3 fat. Scatter a spoonful over breakfast.',
    allergens: ['treeNut'],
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
    allergens: ['gluten', 'soy'],
  },
  {
    id: 'plan-three-dinners',
    text: 'Plan just three dinners before you shop. It saves decisions and leaves room for the week to change.',
  },
  {
    id: 'fallback-meal',
    text: 'Have one ten-minute meal you can always make from the cupboard. Beans on toast is a proper dinner.',
    allergens: ['gluten', 'soy'],
  },
  {
    id: 'appetite-varies',
    text: 'Appetite changes with sleep, activity and hormones. Being hungrier on some days is normal.',
  },
  {
    id: 'pattern-over-time',
    text: 'What you eat over weeks matters more than any one meal. There is room for food you simply enjoy.',
  },
  {
    id: 'vitamin-d-in-winter',
    text: 'From October to March there is too little sun to make vitamin D. The NHS suggests a supplement of 10 micrograms a day.',
  },
  {
    id: 'caffeine-and-sleep',
    text: 'Caffeine stays with you for hours. If sleep is slow to come, try decaf after lunch.',
  },
  {
    id: 'pregnancy-folic-acid',
    text: 'The NHS advises 400 micrograms of folic acid a day until 12 weeks. Some women need a higher dose, so ask your midwife or GP.',
    pregnancyStatuses: ['pregnant'],
    lastPregnancyWeek: 12,
  },
  {
    id: 'pregnancy-vitamin-d',
    text: 'You and your baby need vitamin D for strong bones. The NHS suggests 10 micrograms a day, above all from September to March.',
    pregnancyStatuses: ['pregnant'],
  },
  {
    id: 'pregnancy-caffeine',
    text: 'In pregnancy, keep caffeine to 200 mg a day. A mug of tea has about 75 mg, instant coffee 100 mg and filter coffee 140 mg.',
    pregnancyStatuses: ['pregnant'],
  },
  {
    id: 'pregnancy-vitamin-a',
    text: 'Check that any supplement is made for pregnancy. Avoid those with vitamin A, which is also called retinol.',
    pregnancyStatuses: ['pregnant'],
  },
  {
    id: 'postnatal-vitamin-d',
    text: 'Vitamin D still matters after the birth. The NHS suggests 10 micrograms a day, including while you breastfeed.',
    pregnancyStatuses: ['postnatal'],
  },
  {
    id: 'postnatal-caffeine',
    text: 'If you are breastfeeding, caffeine reaches your baby too. Aim for 200 mg a day or less: about two mugs of instant coffee.',
    pregnancyStatuses: ['postnatal'],
  },
  {
    id: 'postnatal-snack-in-reach',
    text: 'Before you settle down for a feed, put a drink and a snack where your free hand can reach them.',
    pregnancyStatuses: ['postnatal'],
  },
];
