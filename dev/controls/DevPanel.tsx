import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ActionRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DEV_ACTIONS, DEV_CONTROLS, type DevControl } from './registry';

function ControlRow({ name, store, options }: DevControl & { name: string }): ReactNode {
  const value = useStore(store, (state) => state);
  if (options.length === 0) {
    return (
      <TextField
        label={name}
        value={value}
        autoCapitalize="none"
        onChangeText={(text) => store.setState(text)}
      />
    );
  }
  return (
    <View>
      <Text size={14} weight="medium" color="muted">
        {name}
      </Text>
      <View className="flex-row flex-wrap" style={{ columnGap: 8 }}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => store.setState(option)}
          />
        ))}
      </View>
    </View>
  );
}

export function DevPanel(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(name: string): Promise<void> {
    setIsOpen(false);
    await DEV_ACTIONS.get(name)?.(services);
    await queryClient.invalidateQueries();
  }

  return (
    <>
      <View style={{ position: 'absolute', right: -12, top: '45%', opacity: 0.5 }}>
        <IconButton
          icon="tool"
          variant="tinted"
          accessibilityLabel="Dev controls"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <BottomSheet title="Dev controls" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="gap-3">
          {[...DEV_CONTROLS].map(([name, control]) => (
            <ControlRow key={name} name={name} {...control} />
          ))}
        </View>
        {[...DEV_ACTIONS.keys()].map((name) => (
          <ActionRow key={name} icon="play" label={name} onPress={() => void runAction(name)} />
        ))}
      </BottomSheet>
    </>
  );
}
