import { Avatar } from '@/components/ui/display/Avatar';
import { usePhotoUrl } from '@/hooks/media/usePhotos';

export function PersonAvatar({
  person,
  size,
}: {
  person: { displayName: string; photoId: string | null };
  size?: number;
}) {
  return <Avatar name={person.displayName} photoUrl={usePhotoUrl(person.photoId) ?? undefined} size={size} />;
}
