import { DateTimePickerContext } from '@/components/ui/DateTimePicker';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { BrowserDateTimePicker } from '../browser/BrowserDateTimePicker';
import { IS_BROWSER } from '../isBrowser';
import { DevPanel } from './DevPanel';

const BROWSER_PICKER = { Picker: BrowserDateTimePicker };

function BrowserWrapper({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  useEffect(() => {
    Object.assign(devBridge, { queryClient });
  }, [queryClient]);

  return (
    <DateTimePickerContext value={BROWSER_PICKER}>
      {children}
      {!navigator.webdriver && <DevPanel />}
    </DateTimePickerContext>
  );
}

export function DevWrapper({ children }: PropsWithChildren): ReactNode {
  if (IS_BROWSER) return <BrowserWrapper>{children}</BrowserWrapper>;
  return (
    <>
      {children}
      <DevPanel />
    </>
  );
}
