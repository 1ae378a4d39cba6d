import type { ReactNode } from 'react';

import { ReflectionEditor } from '@/components/library/ReflectionEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { reflectionParametersSchema, type ReflectionParameters } from '@/hooks/library/reflectionLinks';
import { useInitialReflection } from '@/hooks/library/useReflectionEditor';
import { useRouteParameters } from '@/hooks/useRouteParameters';

function ReflectionLoader({ parameters }: { parameters: ReflectionParameters }): ReactNode {
  return (
    <QueryView query={useInitialReflection(parameters)} placeholder={null}>
      {(reflection) =>
        reflection ? (
          <ReflectionEditor key={reflection.id} initialReflection={reflection} />
        ) : (
          <NotFoundScreen />
        )
      }
    </QueryView>
  );
}

export default function ReflectionScreen(): ReactNode {
  const parameters = useRouteParameters(reflectionParametersSchema);
  return parameters ? <ReflectionLoader parameters={parameters} /> : <NotFoundScreen />;
}
