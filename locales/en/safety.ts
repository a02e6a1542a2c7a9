export const safety = {
  title: 'Exercising safely',
  findAgain: 'You can read this again in Settings.',
  acknowledge: 'I understand',
  advice: {
    pregnant:
      'Check with your midwife or doctor that exercise is right for your pregnancy. Keep to a pace at which you can still talk, drink water and stay cool.',
    postnatal:
      'Check with your midwife or doctor before you exercise after birth, especially after a caesarean or a difficult delivery. Build up slowly, and rest when you need to.',
  },
  stopTitle: 'Stop and get medical advice if you have',
  signs: [
    'Pain in your belly or chest',
    'Breathlessness before any effort',
    'Dizziness',
    'A headache',
    'Weakness that upsets your balance',
    'A painful or swollen calf',
  ],
  extraSigns: {
    pregnant: [
      'Bleeding',
      'Leaking fluid',
      'Regular, painful contractions',
      'Fewer movements from your baby',
    ],
    postnatal: ['Heavier bleeding', 'Pain at a wound', 'A fever', 'Leaking', 'Heaviness in your pelvis'],
  },
  emergency: 'For chest pain, trouble breathing or heavy bleeding, call emergency services.',
  warningTag: {
    pregnant: 'Not for pregnancy',
    postnatal: 'Not for postnatal recovery',
    stage: 'Not for this stage',
  },
  warning: {
    stage:
      'This workout asks more than your plan does at this stage. Check with your midwife or doctor first.',
    pregnant:
      'This workout has moves or a pace that aren’t advised in pregnancy. Check with your midwife or doctor first.',
    postnatal:
      'This workout may be too much while you recover from birth. Check with your midwife or doctor first.',
  },
};
