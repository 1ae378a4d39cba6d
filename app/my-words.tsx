import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardList } from '@/components/words/CardList';
import { ReviewDeck } from '@/components/words/ReviewDeck';
import { useReview } from '@/hooks/words/useReview';
import { useLocale } from '@/providers/LanguageProvider';

export default function MyWordsScreen(): ReactNode {
  const { t } = useLocale();
  const [tab, setTab] = useState<'review' | 'all'>('review');
  const review = useReview();
  return (
    <Screen>
      <StackHeader title={t('words.title')} />
      <View className="px-4 pb-3">
        <SegmentedControl
          accessibilityLabel={t('words.title')}
          options={[
            { value: 'review', label: t('words.reviewTab') },
            { value: 'all', label: t('words.allTab') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'review' ? <ReviewDeck {...review} /> : <CardList />}
    </Screen>
  );
}
