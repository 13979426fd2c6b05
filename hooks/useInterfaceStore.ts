import { useDispatch, useSelector, useStore } from 'react-redux';

import type { InterfaceState, InterfaceStore } from '@/redux/store';

export const useAppDispatch = useDispatch.withTypes<InterfaceStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<InterfaceState>();
export const useAppStore = useStore.withTypes<InterfaceStore>();
