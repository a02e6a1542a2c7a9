import type { Badge } from '@/domain/catalog/schema';

export interface BadgeDefinition extends Omit<Badge, 'rule' | 'artworkSvg'> {
  /** SVG elements, back to front, drawn over the rule's medal within about 31 units of (48, 48). */
  illustration: string[];
}
