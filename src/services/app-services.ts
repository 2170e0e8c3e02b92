import type { AxiosInstance } from 'axios';

import type { BillingService } from './billing-service';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { KeyValueStorage } from './key-value-storage';
import type { PdfSharer } from './pdf-sharer';
import type { PresentationDisplay } from './presentation-display';
import type { TokenStorage } from './token-storage';

/** Everything outside the app's own code. An entry point creates these and passes them to `App`. */
export interface AppServices {
  serverUrl: string;
  /** Sends no session token. Authorized requests use the session's own client. */
  http: AxiosInstance;
  openSocket: (path: string) => WebSocket;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  billing: BillingService;
  crashReporter: CrashReporter;
  pdfSharer: PdfSharer;
  presentationDisplay: PresentationDisplay;
  createId: () => string;
}
