/** The props of the root stack screen `Name`. The routes are declared in `src/app/routes.ts`. */
export interface ScreenProps<Name extends keyof ReactNavigation.RootParamList> {
  route: { key: string; name: Name; params: ReactNavigation.RootParamList[Name] };
}
