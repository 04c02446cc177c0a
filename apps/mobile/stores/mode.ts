import type { Workplace } from '@loyalty/shared/contracts/workplaces';
import { createAccountStore } from './account-store';

export type Mode = 'customer' | 'business';
export type WorkBranch = Workplace['branches'][number];

interface ModeState {
  mode: Mode;
  workplaces: Workplace[];
  businessId: string | null;
  /** The branch last chosen at each business. */
  branchIds: Record<string, string>;
}

const useModeStore = createAccountStore<ModeState>('mode', {
  mode: 'customer',
  workplaces: [],
  businessId: null,
  branchIds: {},
});

function chosenWorkplace({ workplaces, businessId }: ModeState): Workplace | undefined {
  return workplaces.find((workplace) => workplace.businessId === businessId) ?? workplaces[0];
}

/** Takes the server's list, and leaves business mode if the role in use is gone. */
export function setWorkplaces(workplaces: Workplace[]): void {
  const { mode, businessId } = useModeStore.getState();
  const stillThere = workplaces.some((workplace) => workplace.businessId === businessId);
  useModeStore.setState({ workplaces, mode: stillThere ? mode : 'customer' });
}

/** Does nothing for someone who works nowhere. */
export function enterBusinessMode(businessId?: string): void {
  const state = useModeStore.getState();
  const workplace = chosenWorkplace({ ...state, businessId: businessId ?? state.businessId });
  if (workplace) useModeStore.setState({ mode: 'business', businessId: workplace.businessId });
}

export function enterCustomerMode(): void {
  useModeStore.setState({ mode: 'customer' });
}

function selectBranch(branchId: string): void {
  const state = useModeStore.getState();
  const workplace = chosenWorkplace(state);
  if (workplace)
    useModeStore.setState({ branchIds: { ...state.branchIds, [workplace.businessId]: branchId } });
}

export function useMode(): Mode {
  return useModeStore((state) => state.mode);
}

/** The businesses that the user owns or works at, also offline. */
export function useWorkplaces(): Workplace[] {
  return useModeStore((state) => state.workplaces);
}

/** The business that business mode shows or would show, if there is one. */
export function useChosenWorkplace(): Workplace | undefined {
  return useModeStore(chosenWorkplace);
}

export interface CurrentWorkplace {
  workplace: Workplace;
  businessId: string;
  isOwner: boolean;
  branch: WorkBranch;
  selectBranch(branchId: string): void;
}

/** The business and branch at work. For the business tabs and `/manage` only, whose layouts ensure one. */
export function useWorkplace(): CurrentWorkplace {
  const workplace = useChosenWorkplace();
  const branchId = useModeStore((state) => workplace && state.branchIds[workplace.businessId]);
  const branch = workplace?.branches.find(({ id }) => id === branchId) ?? workplace?.branches[0];
  if (!workplace || !branch) throw new Error('useWorkplace needs a user who works at a business.');
  return {
    workplace,
    businessId: workplace.businessId,
    isOwner: workplace.role === 'owner',
    branch,
    selectBranch,
  };
}
