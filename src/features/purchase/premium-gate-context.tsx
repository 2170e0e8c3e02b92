import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

type PremiumAction = () => void;

interface DeferredAction {
  action: PremiumAction | undefined;
  /** The user who was signed in when the Paywall opened, or null. */
  userId: string | null;
}

/** Keeps one identity for the app's lifetime, across sign-ins and purchases. */
interface PremiumGate {
  hasPremium: () => boolean;
  /** Holds the action that opened the Paywall. Route params cannot: they must be serializable. */
  deferAction: (action: PremiumAction | undefined) => void;
  /** Drops an action that another user deferred, because its closure can hold that user's data. */
  takeDeferredAction: () => PremiumAction | undefined;
}

interface PremiumGateProviderProps {
  hasPremium: boolean;
  userId: string | null;
  children: ReactNode;
}

const PremiumGateContext = createContext<PremiumGate | null>(null);

export function PremiumGateProvider({
  hasPremium,
  userId,
  children,
}: PremiumGateProviderProps): ReactElement {
  const accountRef = useRef({ hasPremium, userId });
  const deferredActionRef = useRef<DeferredAction>(undefined);

  useLayoutEffect(() => {
    accountRef.current = { hasPremium, userId };
  }, [hasPremium, userId]);

  const gate = useMemo<PremiumGate>(
    () => ({
      hasPremium: () => accountRef.current.hasPremium,
      deferAction: (action) => {
        deferredActionRef.current = { action, userId: accountRef.current.userId };
      },
      takeDeferredAction: () => {
        const deferred = deferredActionRef.current;
        deferredActionRef.current = undefined;
        const isOwnAction =
          deferred?.userId === null || deferred?.userId === accountRef.current.userId;
        return isOwnAction ? deferred.action : undefined;
      },
    }),
    [],
  );

  return <PremiumGateContext value={gate}>{children}</PremiumGateContext>;
}

export function usePremiumGateContext(): PremiumGate {
  const gate = use(PremiumGateContext);
  if (gate === null) throw new Error('the premium gate requires an EntitlementProvider ancestor');
  return gate;
}
