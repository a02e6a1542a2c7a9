export const gymGuide = {
  title: 'Your first gym visit',
  link: 'New to the gym?',
  linkHelp: 'How to set up and lift safely',
  intro: 'Everyone there had a first day. Yours is for learning the settings, so keep every weight light.',
  sections: {
    arriving: {
      title: 'When you arrive',
      points: [
        'Bring water, a small towel, flat trainers and a padlock for a locker.',
        'Save your workout for offline before you go, as gyms often have no signal.',
        'Ask the staff for an induction, and show them the lifts on your list.',
      ],
    },
    machines: {
      title: 'Set up a machine',
      points: [
        'Adjust the seat first. Chest press handles sit at mid-chest, and the pulldown pad holds your thighs snugly.',
        'On a leg curl or extension, line your knee up with the machine’s pivot.',
        'Push the weight pin all the way in, and keep fingers and hair clear of the stack.',
        'On a leg press, set the safety stops, keep your hips on the seat and never lock your knees.',
      ],
    },
    barbell: {
      title: 'Set up a barbell',
      points: [
        'A full-size bar weighs 20 kg (45 lb) and counts towards your total. Ask for a lighter one if you need it.',
        'For squats, set the hooks just below shoulder height and the safety bars just below your lowest point.',
        'For the bench press, set the safety bars to catch the bar at your chest, or ask someone to spot you. Wrap your thumbs round the bar.',
        'Load both ends equally, one plate at a time, and secure them with collars.',
      ],
    },
    weight: {
      title: 'Choose a weight',
      points: [
        'Before each new lift, do a few repetitions with the empty bar or a light setting.',
        'The right weight leaves you two or three good repetitions to spare.',
        'Breathe out as you lift, lower slowly, and take the whole rest.',
      ],
    },
    sharing: {
      title: 'Share the floor',
      points: [
        'If your machine is busy, ask to take turns, or tap “Machine is taken” for another lift.',
        'Wipe the seat, unload your bar and put the weights back.',
        'If anyone makes you uncomfortable, tell the staff. You belong there.',
      ],
    },
  },
  stopTitle: 'When to stop',
  stopMessage:
    'Stop a lift that gives you sharp pain, leaking or pelvic heaviness. If you feel faint, very short of breath or have chest pain, stop and get help at once. If you’re pregnant, recently gave birth or have a health condition, ask your midwife or doctor before you lift.',
};
