import type { MasterClassDefinition } from './types';

export const masterClassDefinitions: MasterClassDefinition[] = [
  {
    moveId: 'squat',
    title: 'How to squat',
    description: 'Find your stance and depth, and learn what your knees and heels should be doing.',
    style: 'strength',
    appearanceIndex: 7,
    captions: {
      setUp:
        'Stand with your feet about shoulder-width apart and your toes turned out a little. Feel three points under each foot: the heel, the big toe and the little toe. All three stay down throughout.',
      movement:
        'Breathe in, then bend your hips and knees together, as if sitting on a low stool. Let your chest tip forward while your back stays long. Go as low as you can with your heels down. Breathe out and push the floor away.',
      secondAngle:
        'Watch the knees. Each one travels in the same direction as its toes, on the way down and on the way up. It is fine for them to pass your toes, as long as your heels stay heavy.',
      mistakes:
        'The red ring shows knees falling inwards. Imagine spreading the floor with your feet, as in the green one. If your heels lift, widen your stance or stop higher. If your hips rise before your chest, slow down and bring them up together.',
      easierOption:
        'Put a sturdy chair against a wall. Lower to the seat slowly, then lean forward and stand. When ten feel easy, only touch the seat before you rise.',
      practice:
        'Now join in at normal speed. Do five squats thinking about your feet, rest, then five thinking about your knees. Expect effort in your thighs and glutes, and stop if a joint hurts.',
    },
  },
  {
    moveId: 'reverse-lunge',
    title: 'How to lunge',
    description: 'Step back with balance and let your front leg do the work.',
    style: 'strength',
    appearanceIndex: 10,
    captions: {
      setUp:
        'Stand with your feet hip-width apart and clear floor behind you. Imagine that each foot is on its own railway track. Fix your eyes on something still.',
      movement:
        'Take a long step back and land on the ball of that foot. Bend both knees, so that the back one lowers towards the floor. Keep most of your weight on the front foot, then push through it to stand.',
      secondAngle:
        'See how the feet stay on their own tracks and the hips keep facing forward. The front knee points over the middle toes. A slight forward lean is fine.',
      mistakes:
        'The red ring shows the front heel lifting, because the step is too short. A longer step keeps it down, as in the green one. Stepping directly behind your front foot makes you wobble, so keep the width. And try not to spring off the back foot.',
      easierOption:
        'Hold the back of a chair and bend only halfway. If stepping is the hard part, leave your feet apart and simply lower and rise.',
      practice:
        'Join in on your first side. Step, lower, and push through your front heel. Find your balance before each repetition.',
    },
  },
  {
    moveId: 'glute-bridge',
    title: 'How to bridge',
    description: 'Lift from your glutes and keep the effort out of your lower back.',
    style: 'sculpting',
    appearanceIndex: 18,
    captions: {
      setUp:
        'Lie on your back with your knees bent and your feet flat, hip-width apart. Bring your heels to about a hand’s length from your hips. Rest your arms by your sides.',
      movement:
        'Breathe out, tuck your tailbone slightly and press through your heels. Lift until your shoulders, hips and knees make one line. Pause and squeeze your glutes, then breathe in as you lower.',
      secondAngle:
        'The knees stay hip-width apart and both sides of the pelvis rise together. At the top, your weight rests on your shoulder blades and feet, never on your neck.',
      mistakes:
        'The red ring shows a back that arches, because the hips have gone too high. Keep your ribs down and stop at a straight line, as in the green one. If the backs of your thighs cramp, bring your feet closer. If the fronts take over, move them further away.',
      easierOption:
        'Start by tilting your pelvis until your lower back meets the mat. Then lift your hips just clear of the floor. Add height as your glutes learn the job.',
      practice:
        'Join in for two sets of eight, with a rest between them. Put a hand on your lower ribs to check that they stay down as your hips rise.',
    },
  },
  {
    moveId: 'push-up',
    title: 'How to do a push-up',
    description: 'Hands, elbows and a straight body, with a kneeling version to build from.',
    style: 'strength',
    appearanceIndex: 24,
    captions: {
      setUp:
        'Put your hands a little wider than your shoulders and spread your fingers. Step your feet back. Squeeze your glutes and firm your middle, so that you make one line from head to heels.',
      movement:
        'Breathe in and bend your elbows, lowering your whole body in one piece. Aim your chest between your hands. Go as low as you can control, then breathe out and push the floor away.',
      secondAngle:
        'Look at the elbows. They angle back, about halfway between your ribs and straight out to the side. From above you would look like an arrow rather than a letter T.',
      mistakes:
        'The red ring shows sagging hips. They mean that your middle has tired, so end the set there. In the green one, the body stays in one line. Reaching with your chin only makes the floor seem closer, so lead with your chest.',
      easierOption:
        'Lower your knees and keep one line from head to knees. If that is still too much, use a wall or a kitchen worktop. The higher your hands, the lighter the load.',
      practice:
        'Try three good push-ups, rest for a few breaths, and repeat. Change to your knees as soon as you lose the straight line.',
    },
  },
  {
    moveId: 'forearm-plank',
    title: 'How to plank',
    description: 'Build a short, solid plank that you can breathe in.',
    style: 'toning',
    appearanceIndex: 31,
    captions: {
      setUp:
        'Put your forearms on the mat with your elbows directly under your shoulders. Relax your hands. Step back one foot at a time and look at the floor between your wrists.',
      movement:
        'The work is in staying still. Press your forearms down, tuck your tailbone slightly and tighten your thighs and glutes. Keep breathing into the sides of your ribs.',
      secondAngle:
        'Shoulders and hips are level, with equal weight on both arms. The upper back stays broad, without sinking between the shoulder blades.',
      mistakes:
        'The red ring shows low hips, which load your back. Lift them into line, as in the green one, and no higher. Holding your breath is just as common. If you cannot count aloud, or your back aches, come down.',
      easierOption:
        'Lower your knees to the mat and keep your hips in line with your shoulders. Hold for ten seconds at a time. Several short, good holds beat one long, sagging one.',
      practice:
        'Hold for three slow breaths, lower your knees for two, and go again. Each time, check your elbows, your hips and your breath.',
    },
  },
  {
    moveId: 'bird-dog',
    title: 'How to do the bird dog',
    description: 'Move your arms and legs while your back stays perfectly quiet.',
    style: 'toning',
    appearanceIndex: 34,
    captions: {
      setUp:
        'Come onto your hands and knees, with your hands under your shoulders and your knees under your hips. Round and arch your back once, then settle halfway between the two.',
      movement:
        'Breathe out and reach one arm forward as the opposite leg reaches back. Think long rather than high. Pause when both are in line with your body, return softly, and change sides.',
      secondAngle:
        'Watch the hips. Both keep facing the floor, as if a cup of tea were balanced on the lower back. The body hardly shifts as the sides change.',
      mistakes:
        'The red ring shows a back that arches, because the leg kicks too high and the head lifts. Reach long and look down, as in the green one. Hurrying hides the wobble that you are trying to train, so take a full breath for each reach.',
      easierOption:
        'Keep both hands down and slide one foot back along the floor. Then try one arm on its own. Put them together when each feels steady.',
      practice:
        'Join in, changing sides each time. Press the floor away with your supporting hand and put each knee down without a sound.',
    },
  },
  {
    moveId: 'dead-bug',
    title: 'How to do the dead bug',
    description: 'Train your deep core with your head resting on the floor.',
    style: 'toning',
    appearanceIndex: 35,
    captions: {
      setUp:
        'Lie on your back and point your arms at the ceiling. Lift your knees one at a time until they are above your hips. Breathe out and let your lower back grow heavy.',
      movement:
        'Breathe out slowly as you lower one arm overhead and reach the opposite leg away. Stop before your back begins to lift. Breathe in to return, then change sides.',
      secondAngle:
        'Notice the arm and leg that are waiting. They stay still, with the knee above the hip and the hand above the shoulder. The trunk does not rock.',
      mistakes:
        'The red ring shows the back lifting off the mat. If yours does, or your tummy domes, you have reached too far. In the green one, it stays heavy. If you muddle your arms and legs, pause in the middle each time.',
      easierOption:
        'Put both feet on the floor and rest your arms. Slide one heel away as you breathe out, then draw it back. Your pelvis stays just as still.',
      practice:
        'Join in for six slow reaches, hug your knees, then do six more. Let your lower back decide how far you go.',
    },
  },
  {
    moveId: 'romanian-deadlift',
    title: 'How to deadlift',
    description: 'Learn the hip hinge behind the Romanian deadlift, and behind lifting anything heavy.',
    style: 'dumbbell',
    appearanceIndex: 70,
    captions: {
      setUp:
        'Stand with your feet hip-width apart and a dumbbell in front of each thigh. Unlock your knees. Draw your shoulders down, as if holding a newspaper under each arm.',
      movement:
        'Breathe in and push your hips back, as if closing a door behind you. Let the weights slide down your legs. Stop when the backs of your thighs feel stretched, usually just below the knee. Breathe out and stand tall.',
      secondAngle:
        'The weights stay close to the legs and level with each other. The shins stay almost upright, and the head follows the line of the spine.',
      mistakes:
        'The red ring shows a back that rounds to reach the floor. When your hips stop moving, stop lowering, as in the green one. Bending your knees too much turns it into a squat. At the top, stand straight without leaning back.',
      easierOption:
        'Put the weights down. Stand a short step in front of a wall and push your hips back until they touch it. Move a little further away as you improve.',
      practice:
        'Join in with light weights or none. Do two sets of six. You should feel the backs of your thighs and your glutes more than your lower back.',
    },
  },
  {
    moveId: 'bent-over-row',
    title: 'How to row',
    description: 'Hold a steady hinge and pull with your back.',
    style: 'dumbbell',
    appearanceIndex: 68,
    captions: {
      setUp:
        'Hold a dumbbell in each hand and soften your knees. Push your hips back and lean forward with a long spine. Let your arms hang below your shoulders.',
      movement:
        'Breathe out and pull your elbows back towards your hips. Let your shoulder blades draw together and pause with the weights beside your lower ribs. Lower slowly until your arms are long.',
      secondAngle:
        'Both elbows rise evenly and stay fairly close to the body. The chest holds the same angle throughout. Only the arms and shoulder blades move.',
      mistakes:
        'The red ring shows the chest bobbing up with each pull, a sign that the weights are too heavy. In the green one, it stays still. If your neck tires, you are probably shrugging. Keep your wrists straight and look at the floor a little way ahead.',
      easierOption:
        'If leaning forward bothers your back, stand upright without weights. Reach up, then draw your elbows down into a W and feel your shoulder blades move.',
      practice:
        'Join in for eight rows, stand up to rest, then do eight more. Think of your hands as hooks and lead with your elbows.',
    },
  },
  {
    moveId: 'shoulder-press',
    title: 'How to press overhead',
    description: 'Lift overhead without borrowing from your lower back.',
    style: 'dumbbell',
    appearanceIndex: 66,
    captions: {
      setUp:
        'Stand with your feet hip-width apart. Bring the dumbbells to shoulder height, with your wrists above your elbows. Squeeze your glutes lightly and settle your ribs over your hips.',
      movement:
        'Breathe out and press up until your arms are long and beside your ears. Let your shoulder blades turn upwards with them. Breathe in and lower to your shoulders with control.',
      secondAngle:
        'The forearms stay upright and both weights rise together. They finish above the shoulders, so that wrists, shoulders and hips make one column.',
      mistakes:
        'The red ring shows a backward lean, the usual sign of too much weight. Keep your ribs over your hips, as in the green one. Point your knuckles at the ceiling, and if a shoulder pinches, turn your palms to face each other.',
      easierOption:
        'Practise without weights. Reach up only as far as you can with your ribs down, then draw your elbows into a W. Add light weights when that feels smooth.',
      practice:
        'Join in for two sets of six with light weights. Breathe out on every press and take your time on the way down.',
    },
  },
  {
    moveId: 'downward-dog',
    title: 'How to do downward dog',
    description: 'Put a long spine before straight legs, and take the strain off your wrists.',
    style: 'yoga',
    appearanceIndex: 79,
    captions: {
      setUp:
        'Start on your hands and knees, with your hands slightly ahead of your shoulders. Spread your fingers and press down through each knuckle. Tuck your toes under.',
      movement:
        'Breathe out and lift your hips up and back, keeping your knees bent at first. Push the mat away until you make one line from wrists to hips. Only then let your legs lengthen.',
      secondAngle:
        'The hands are shoulder-width apart and the feet hip-width apart. The ears sit between the upper arms, and the neck is relaxed.',
      mistakes:
        'The red ring shows a back that rounds, because the heels are forced down. Let them lift and keep your spine long, as in the green one. If your wrists ache, send more weight towards your legs. Come down slowly if you feel dizzy.',
      easierOption:
        'Lower your knees, take them wide and sit back into child’s pose. You get the same length through your back and arms, and you can choose it in any class.',
      practice:
        'Hold for three slow breaths, rest on your knees, and lift again. Bend your knees as much as your back needs.',
    },
  },
  {
    moveId: 'plie',
    title: 'How to plié',
    description: 'Turn out from your hips and bend with a tall spine.',
    style: 'barre',
    appearanceIndex: 61,
    captions: {
      setUp:
        'Stand tall and turn your legs out from the top of your thighs. Stop where they stop naturally, without shuffling your feet any further. Let your tailbone point at the floor.',
      movement:
        'Bend your knees out over your toes, as if your back were sliding down a wall. Keep your heels down. To rise, press into the floor and draw your inner thighs towards each other.',
      secondAngle:
        'Unlike in a squat, the hips travel straight down. The shoulders stay above them, and each knee stays in line with its middle toes.',
      mistakes:
        'The red ring shows a knee rolling inwards, from too much turn-out. Bring your toes in until your knees can follow them, as in the green one. If your chest tips forward, you have gone lower than your hips allow today.',
      easierOption:
        'Rest a hand on a chair and bend just a few centimetres. A small plié with your knees in line does more for you than a deep, twisted one.',
      practice:
        'Join in, moving smoothly with no pause at the bottom. Glance down once to check your knees, then lift your eyes and grow tall.',
    },
  },
  {
    moveId: 'jab-cross',
    title: 'How to jab and cross',
    description: 'Stance, guard and the two straight punches that start every combination.',
    style: 'kickboxing',
    appearanceIndex: 55,
    captions: {
      setUp:
        'Step one foot back, keeping your feet hip-width apart and your knees soft. Make loose fists with your thumbs outside. Hold them by your cheeks and lower your chin a little.',
      movement:
        'Send your front fist straight out and bring it straight back. That is the jab. Now turn your back heel and hip as your back fist follows the same line. That is the cross. Breathe out with each one.',
      secondAngle:
        'Watch the hand that is not punching: it stays by the cheek. The power of the cross starts at the back foot and travels through the hip to the arm.',
      mistakes:
        'The red ring shows the body leaning after the punch, with the elbow locked. Stay tall and stop just short of straight, as in the green one. Keep your wrist flat. Let your back heel lift and turn, so that your knee does not twist.',
      easierOption:
        'Punch slowly at half reach, with only a small turn. Practise the jab on its own, then the cross, before you put them together.',
      practice:
        'Join in: jab, cross, and back to your guard. Keep your shoulders loose and pull each fist back as quickly as it went out.',
    },
  },
  {
    moveId: 'kettlebell-swing',
    title: 'How to swing a kettlebell',
    description: 'Drive with your hips and let the weight float. Learn the deadlift first.',
    style: 'strength',
    appearanceIndex: 76,
    captions: {
      setUp:
        'Clear the space around you. Stand a little wider than your hips, with a light kettlebell a short step ahead. Hinge with a long spine, take the handle in both hands and draw your shoulders down.',
      movement:
        'Pull the kettlebell back, high between your thighs. Stand up sharply and let it float to chest height. Wait for it to fall, and hinge only as your arms meet your body. Breathe out on each drive.',
      secondAngle:
        'The feet stay flat and the knees follow the toes. At the top, the body is a standing plank. At the bottom, the handle passes above the knees.',
      mistakes:
        'The red ring shows the hips dropping into a squat, which leaves the arms to lift. Send them back instead, as in the green one. Avoid leaning back at the top. If your lower back aches, put the weight down and return to the hinge.',
      easierOption:
        'Leave the kettlebell aside. Push your hips back slowly, then stand up briskly and squeeze your glutes. Add the weight when your back stays long every time.',
      practice:
        'Do five swings, put the kettlebell down in front of you with a long spine, and rest. Repeat twice. Stop while every swing still feels crisp.',
    },
  },
];
