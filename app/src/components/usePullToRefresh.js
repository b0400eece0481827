import {useEffect, useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../theme';

/** A list's `refreshControl`. It spins only for a pull, not for reads that start by themselves. */
export function usePullToRefresh({isFetching, retry}) {
  const [pulled, setPulled] = useState(false);
  useEffect(() => {
    if (!isFetching) {
      setPulled(false);
    }
  }, [isFetching]);
  return (
    <RefreshControl
      refreshing={pulled ? isFetching : false}
      tintColor={colors.teal}
      colors={[colors.teal]}
      onRefresh={() => {
        setPulled(true);
        retry();
      }}
    />
  );
}
