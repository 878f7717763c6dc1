import { IconButton, Row } from '../ui';

interface OrderedItemButtonsProps {
  name: string;
  index: number;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(): void;
}

export function OrderedItemButtons({
  name,
  index,
  onMove,
  onRemove,
}: OrderedItemButtonsProps) {
  return (
    <Row gap="none">
      {index > 0 && (
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          onPress={() => onMove(index, index - 1)}
        />
      )}
      <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </Row>
  );
}
