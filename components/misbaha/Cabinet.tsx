import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CabinetScene, type CabinetSample } from '@/components/misbaha/scene/CabinetScene';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useElementSize, type Size } from '@/hooks/useElementSize';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { BEAD_MATERIALS, type BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

import { BeadSwatch } from './BeadSwatch';
import { SceneBoundary } from './SceneBoundary';

const COLUMN_COUNT = 2;
const ROW_COUNT = BEAD_MATERIALS.length / COLUMN_COUNT;
const TILE_MARGIN = 6;
/** The distance from the top of a cell to the centre of its sample. */
const SAMPLE_OFFSET = 66;
const SWATCH_SIZE = 60;
const MAX_TEXT_SCALE = 1.4;

function placeSamples({ width, height }: Size, direction: 'ltr' | 'rtl'): CabinetSample[] {
  return BEAD_MATERIALS.map((material, index) => ({
    material,
    x: (((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT - 0.5) * (direction === 'rtl' ? -width : width),
    y: (0.5 - Math.floor(index / COLUMN_COUNT) / ROW_COUNT) * height - SAMPLE_OFFSET,
  }));
}

function FlatSamples({ cellHeight }: { cellHeight: number }): ReactNode {
  return (
    <View pointerEvents="none" className="absolute inset-0 flex-row flex-wrap">
      {BEAD_MATERIALS.map((material) => (
        <View
          key={material}
          className="w-1/2 items-center"
          style={{ height: cellHeight, paddingTop: SAMPLE_OFFSET - SWATCH_SIZE / 2 }}
        >
          <BeadSwatch material={material} size={SWATCH_SIZE} />
        </View>
      ))}
    </View>
  );
}

function StyleTile({
  material,
  isSelected,
  onPress,
}: {
  material: BeadMaterial;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const name = t(`misbaha.styles.${material}.name`);
  const description = t(`misbaha.styles.${material}.description`);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={formatter.joinDetails(name, description)}
      onPress={onPress}
      className={`flex-1 items-center border-2 px-2 pt-24 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View className="flex-row items-center gap-1">
        {isSelected && <Icon name="mc:check-circle" size={18} color="accent" />}
        <Text
          weight="semibold"
          color={isSelected ? 'accent' : 'foreground'}
          maxScale={MAX_TEXT_SCALE}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
      </View>
      <Text size={13} color="muted" align="center" maxScale={MAX_TEXT_SCALE} numberOfLines={2}>
        {description}
      </Text>
    </TouchableCard>
  );
}

interface CabinetProps {
  selectedMaterial: BeadMaterial;
  onSelect(material: BeadMaterial): void;
}

/** A grid of equal cells, so that one scene above it knows where each sample belongs. */
export function Cabinet({ selectedMaterial, onSelect }: CabinetProps): ReactNode {
  const { t, direction } = useLocale();
  const cellHeight = useLargeText() ? 216 : 172;
  const [size, handleLayout] = useElementSize();
  const samples = useMemo(() => size && placeSamples(size, direction), [size, direction]);

  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('misbaha.cabinet.title')}
      onLayout={handleLayout}
      className="flex-row flex-wrap"
      style={{ marginHorizontal: -TILE_MARGIN }}
    >
      {BEAD_MATERIALS.map((material) => (
        <View key={material} className="w-1/2" style={{ height: cellHeight, padding: TILE_MARGIN }}>
          <StyleTile
            material={material}
            isSelected={material === selectedMaterial}
            onPress={() => onSelect(material)}
          />
        </View>
      ))}
      {size && samples && (
        <SceneBoundary fallback={<FlatSamples cellHeight={cellHeight} />}>
          <CabinetScene samples={samples} beadRadiusPoints={Math.min(size.width / 19, 26)} />
        </SceneBoundary>
      )}
    </View>
  );
}
