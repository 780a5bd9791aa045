import { useState } from 'react';

/** The props that every sheet and dialog takes. */
export interface DisclosureProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The open state of a sheet or dialog: `<Sheet {...sheet.props} />`, `onPress={sheet.open}`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const props: DisclosureProps = { isOpen, onClose: () => setIsOpen(false) };
  return { props, open: () => setIsOpen(true), close: props.onClose };
}
