import Share from 'lucide-react-native/icons/share';

import { IconButton } from '@/components/ui/controls/IconButton';
import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { useShareText } from '@/hooks/device/useShareText';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatSharedList } from './shoppingText';

export function ShareListButton({ list }: { list: ShoppingList }) {
  const units = useMember((state) => state.profile.units);
  const shareText = useShareText({ copied: t('shopping.copied'), failed: t('shopping.shareFailed') });
  return (
    <IconButton
      icon={Share}
      label={t('shopping.share')}
      onPress={() => void shareText(formatSharedList(list, units))}
    />
  );
}
