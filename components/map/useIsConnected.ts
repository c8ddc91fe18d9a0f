import {useEffect, useState} from 'react';
import {useServices} from '../../services/context';

export function useIsConnected(): boolean {
  const {network} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    network.isConnected().then(setIsConnected);
    return network.addListener(setIsConnected);
  }, [network]);
  return isConnected;
}
