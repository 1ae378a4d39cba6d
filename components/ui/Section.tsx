import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" size={14} weight="semibold" color="muted" className="px-1 pt-2">
      {children}
    </Text>
  );
}

/** A titled card of `SettingsRow`, `SwitchRow` or `OptionRow` children with dividers between them. */
export function Section({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card className="px-4 py-1">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="h-px bg-border opacity-60" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text size={13} color="muted" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
