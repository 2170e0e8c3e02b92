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

/** Keeps one identity for the app's lifetime, across sign-ins and purchases. */
interface PremiumGate {
  hasPremium: () => boolean;
  /** Holds the action that opened the Paywall. Route params cannot: they must be serializable. */
  deferAction: (action: PremiumAction | undefined) => void;
  takeDeferredAction: () => PremiumAction | undefined;
}

interface PremiumGateProviderProps {
  hasPremium: boolean;
  children: ReactNode;
}

const PremiumGateContext = createContext<PremiumGate | null>(null);

export function PremiumGateProvider({
  hasPremium,
  children,
}: PremiumGateProviderProps): ReactElement {
  const hasPremiumRef = useRef(hasPremium);
  const deferredActionRef = useRef<PremiumAction>(undefined);

  useLayoutEffect(() => {
    hasPremiumRef.current = hasPremium;
  }, [hasPremium]);

  const gate = useMemo<PremiumGate>(
    () => ({
      hasPremium: () => hasPremiumRef.current,
      deferAction: (action) => {
        deferredActionRef.current = action;
      },
      takeDeferredAction: () => {
        const action = deferredActionRef.current;
        deferredActionRef.current = undefined;
        return action;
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
