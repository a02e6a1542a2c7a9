export const pregnancy = {
  optional: 'Optional',
  removeDate: 'Remove this date',
  dueDate: 'Due date',
  dueDateHelp:
    'With a due date, your plan follows your trimester. Without one, it’s as gentle as for the third.',
  birthDate: 'Date of the birth',
  birthHelp: 'Both are optional. Without them, we allow the time that a caesarean needs.',
  caesarean: 'Was it a caesarean?',
  caesareanAnswers: { yes: 'Yes', no: 'No' },
  birth: {
    title: 'Baby’s here',
    message: 'Your plan will start again with rest and breathing, and build from there. There’s no hurry.',
    save: 'Start my recovery plan',
  },
  check: {
    title: 'Your postnatal check',
    message:
      'If your doctor or midwife is happy for you to exercise, gentle strength joins your plan from six weeks after the birth.',
    confirm: 'They’re happy for me to exercise',
    cancel: 'Not yet',
  },
  leave: {
    title: 'Leave this plan',
    message:
      'You can leave at any time. You’ll move to a gentle plan, for as long as you like. Your points and habits stay.',
    confirm: 'Move to the gentle plan',
  },
  ended: {
    title: 'Your planned weeks have ended',
    message: 'You can carry on as you are, or change your plan whenever you like.',
    carryOn: 'Carry on',
  },
  prompts: {
    recordBirth: 'Baby’s here',
    recordCheck: 'I’ve had my check',
    addBirthDate: 'Add the date of the birth',
    addDueDate: 'Add my due date',
    chooseProgram: 'See all programs',
  },
  stages: {
    firstTrimester: 'First trimester',
    secondTrimester: 'Second trimester',
    thirdTrimester: 'Third trimester',
    postnatalRest: 'The first days',
    postnatalEarly: 'Early recovery',
    postnatalMobility: 'Moving again',
    postnatalStrength: 'Rebuilding strength',
    postnatalTransition: 'The way back',
    gentlePlan: 'Gentle plan',
  },
  weeksPregnant_one: '1 week pregnant',
  weeksPregnant_other: '{{count}} weeks pregnant',
  weeksAfterBirth_one: '1 week after birth',
  weeksAfterBirth_other: '{{count}} weeks after birth',
  advice: {
    firstTrimester:
      'Short strength sessions, pelvic floor work and walks that build slowly. On tired or queasy days, rest instead.',
    secondTrimester:
      'Steady strength and pelvic floor work. Walks build towards 150 minutes a week, as far as your time allows.',
    thirdTrimester:
      'Your plan eases off, with lighter strength, longer rests and more breathing. Walk at whatever pace is comfortable.',
    postnatalRest:
      'Rest is the plan, with a few slow breaths if you feel like it. Get up and about as your midwife advises.',
    postnatalEarly:
      'Only breathing, pelvic floor, posture and short walks. Try to lift nothing heavier than your baby.',
    postnatalMobility:
      'Easy stretches join your walks and pelvic floor work. Strength waits for your postnatal check, and for six weeks to pass.',
    postnatalStrength:
      'Gentle strength is back. Jumping and heavy lifting wait until at least {{impactWeek}} weeks after the birth, and four after your check.',
    postnatalTransition:
      'A little impact and heavier work return. Every program is open to you again, whenever you feel ready.',
  },
  noDueDateAdvice: 'Without a due date, your plan stays as gentle as for the third trimester.',
  hiddenWorkoutTitle: 'Workout',
  coach: {
    dueDate: 'Due {{date}}',
    noDueDate: 'No due date, so planned as the third trimester',
    birthDate: 'Birth on {{date}}',
    noBirthDate: 'No date of birth given',
    birthKinds: { caesarean: 'Caesarean', vaginal: 'Vaginal birth', unknown: 'Kind of birth not given' },
    checkDone: 'Check recorded',
    checkPending: 'No check recorded',
    rules: {
      firstTrimester: 'Pregnancy-safe workouts only, with no heavy lifts for a beginner.',
      secondTrimester: 'Pregnancy-safe workouts only, with no heavy lifts for a beginner.',
      thirdTrimester: 'Pregnancy-safe workouts only, with no heavy lifts.',
      postnatalRest: 'Rest and breathing only.',
      postnatalEarly: 'Breathing, pelvic floor, posture and short walks only.',
      postnatalMobility: 'No strength until her check, and six weeks after the birth.',
      postnatalStrength:
        'No impact or heavy lifts until {{impactWeek}} weeks after the birth, and four after her check.',
      postnatalTransition: 'Impact and lifting are returning. She can start an ordinary program herself.',
      gentlePlan:
        'She left her previous plan and wasn’t asked why. Please let her be the one to bring it up.',
    },
  },
};
