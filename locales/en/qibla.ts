export const qibla = {
  title: 'Qibla',
  noLocation: 'The direction of the Qibla depends on where you are.',
  updateLocation: 'Update location',
  changeLocation: 'Change location',
  modes: { label: 'How to find the Qibla', compass: 'Compass', sun: 'Sun' },
  useSun: 'Use the sun instead',
  useCompass: 'Use the compass',
  dial: {
    compass: 'Compass with a needle toward the Kaaba',
    sun: 'The sun behind you, your shadow ahead, and a needle toward the Kaaba',
  },
  cardinal: { north: 'N', east: 'E', south: 'S', west: 'W' },
  degrees: '{{degrees}}°',
  kilometres: '{{distance}} km',
  guidance: {
    turnRight: 'Turn right {{degrees}}°',
    turnLeft: 'Turn left {{degrees}}°',
    aligned: 'You are facing the Qibla',
    holdFlat: 'Hold the phone flat',
    waiting: 'Finding north',
  },
  hints: {
    turning: 'Keep the phone flat, away from metal',
    aligned: 'The top of the phone points to the Kaaba',
    tilted: 'The compass works with the screen facing up',
    waiting: 'Move the phone in a figure of eight',
  },
  facts: {
    bearing: 'From true north',
    distance: 'To the Kaaba',
    accuracy: 'Accuracy',
    sunAzimuth: 'Sun azimuth',
    sunToQibla: 'Sun to Qibla',
    qiblaBearing: 'Qibla bearing',
  },
  accuracy: { good: 'Good', low: 'Low', unknown: 'Unknown' },
  banner: {
    low: {
      title: 'Compass accuracy is low',
      message: 'Step away from metal and magnets, then move the phone in a figure of eight.',
    },
    unknown: {
      title: 'Compass accuracy is unknown',
      message: 'Your phone reports it only when the app has location access.',
    },
  },
  noCompass: {
    title: 'No compass available',
    message: 'This phone has no working compass. In daylight, your shadow can show you the Qibla.',
  },
  atKaaba: {
    title: 'You are at the Kaaba',
    message:
      'Your saved location is too close for a bearing, so face the Kaaba itself. Elsewhere in Makkah, update your location by GPS.',
  },
  sun: {
    fromShadow: {
      right: '{{degrees}}° right of your shadow',
      left: '{{degrees}}° left of your shadow',
      ahead: 'Along your shadow',
    },
    steps: {
      right: 'Stand with your shadow straight ahead of you, then turn right {{degrees}}°.',
      left: 'Stand with your shadow straight ahead of you, then turn left {{degrees}}°.',
      ahead: 'With your shadow straight ahead of you, you are facing the Qibla.',
    },
    fromSun: { right: '{{degrees}}° right', left: '{{degrees}}° left', ahead: '{{degrees}}°' },
    warning: 'Never look directly at the sun.',
    belowHorizon: {
      title: 'Sun mode unavailable',
      message: 'The sun is below the horizon. Use the compass, or come back after sunrise.',
    },
    nearZenith: {
      title: 'The sun is overhead',
      message: 'Your shadow is too short to follow. Use the compass, or try again in about an hour.',
    },
  },
} as const;
