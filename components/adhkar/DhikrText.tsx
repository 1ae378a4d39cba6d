import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { getStepText, type DhikrStep } from '@/src/core/domain/adhkar/hisn';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';

const TEXT_SIZE = 24;

export function DhikrText({ step, color }: { step: DhikrStep; color: ColorToken }): ReactNode {
  return (
    <Text
      typeface="dhikr"
      size={TEXT_SIZE}
      color={color}
      accessibilityLanguage="ar"
      accessibilityLabel={convertToStandardUnicode(getStepText(step))}
    >
      {step.segments.map(({ text, typeface }, index) =>
        typeface === 'quran' ? (
          <Text key={index} typeface="quran" size={TEXT_SIZE} color={color}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
