import "./lib/configure-zod";
import "./styles/global.css";

import { registerRootComponent } from "expo";

import { App } from "./app/app";
import {
  reportCaughtError,
  startCrashReports,
} from "./lib/crashes/crash-reports";
import { registerServiceWorker } from "./lib/offline/service-worker";

startCrashReports();
registerServiceWorker().catch(reportCaughtError);
registerRootComponent(App);
