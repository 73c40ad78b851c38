import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

export function useIsInBackground(): boolean {
  const { phone } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => phone.onAppState('background', () => setIsInBackground(true)), [phone]);
  useEffect(() => phone.onAppState('active', () => setIsInBackground(false)), [phone]);
  return isInBackground;
}
