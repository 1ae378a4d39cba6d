const EN = {
  NSMicrophoneUsageDescription:
    'The microphone lets the app follow your recitation. Your voice is processed on this phone, and is never recorded or sent.',
  NSLocationWhenInUseUsageDescription:
    'Your location gives the prayer times and the Qibla. It stays on this phone.',
  NSMotionUsageDescription: 'Motion sensors turn the Qibla compass and tell when the phone is lying flat.',
};

const AR: typeof EN = {
  NSMicrophoneUsageDescription:
    'يستخدم التطبيق الميكروفون لمتابعة تسميعك. يُعالَج صوتك على هذا الهاتف، ولا يُسجَّل ولا يُرسَل.',
  NSLocationWhenInUseUsageDescription:
    'يُستخدم موقعك لحساب مواقيت الصلاة واتجاه القبلة، ويبقى على هذا الهاتف.',
  NSMotionUsageDescription: 'تُستخدم مستشعرات الحركة لتوجيه بوصلة القبلة ومعرفة استواء الهاتف.',
};

/** The texts of the iOS permission prompts. */
export const USAGE_DESCRIPTIONS = { en: EN, ar: AR };
