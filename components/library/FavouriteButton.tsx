import Heart from 'lucide-react-native/icons/heart';

import { IconButton } from '@/components/ui/controls/IconButton';
import { isFavourite, type FavouriteKind } from '@/domain/library/favourites';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function FavouriteButton({ kind, contentId }: { kind: FavouriteKind; contentId: string }) {
  const dispatch = useMember((state) => state.dispatch);
  const isOn = useMember(({ summary }) => isFavourite(summary.favourites, kind, contentId));
  return (
    <IconButton
      icon={Heart}
      isFilled={isOn}
      color={isOn ? 'primary' : 'text'}
      label={t(isOn ? 'library.removeFavourite' : 'library.addFavourite')}
      onPress={() => dispatch({ type: 'setFavourite', kind, contentId, isFavourite: !isOn })}
    />
  );
}
