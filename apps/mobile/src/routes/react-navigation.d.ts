import type { StackParamList } from '../models/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
