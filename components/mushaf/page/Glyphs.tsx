import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

// Android clips ink to the text box. Ink rises 1.62 em above the baseline and overhangs a word by up to 1.8 em.
const BOX_HEIGHT_EM = 3;
const OVERHANG_EM = 2;

interface GlyphsProps {
  glyphs: string;
  fontFamily: string;
  fontSize: number;
  color: string;
  opacity?: number;
  centerX: number;
  centerY: number;
  width: number;
}

/** Draws glyph codes centred on a point. */
export const Glyphs = memo(function Glyphs({
  glyphs,
  fontFamily,
  fontSize,
  color,
  opacity,
  centerX,
  centerY,
  width,
}: GlyphsProps): ReactNode {
  const boxWidth = width + 2 * OVERHANG_EM * fontSize;
  const boxHeight = BOX_HEIGHT_EM * fontSize;
  return (
    <Text
      // A page has about 150 of these and none has a class, so they skip NativeWind's wrapper and its hooks.
      cssInterop={false}
      allowFontScaling={false}
      style={[
        styles.glyphs,
        {
          fontFamily,
          fontSize,
          color,
          opacity,
          left: centerX - boxWidth / 2,
          top: centerY - boxHeight / 2,
          width: boxWidth,
          height: boxHeight,
          lineHeight: boxHeight,
        },
      ]}
    >
      {glyphs}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyphs: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
});
