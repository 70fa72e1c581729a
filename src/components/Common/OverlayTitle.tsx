import { useEffect, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';

import { MOTION_MS } from '@/constants/designTokens';
import { useServices } from '@/services/ServicesContext';

import { Heading } from './Heading';

interface Props {
  title: string;
}

/** The heading of a sheet or dialog. It takes the screen reader's focus once the overlay has slid in. */
export function OverlayTitle({ title }: Props): ReactNode {
  const { screenReader } = useServices();
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (headingRef.current) screenReader.moveFocus(headingRef.current);
    }, MOTION_MS.normal);
    return () => clearTimeout(timeout);
  }, [screenReader]);

  return (
    <Heading ref={headingRef} level="sheet">
      {title}
    </Heading>
  );
}
