import "./styles/global.css";

import { registerRootComponent } from "expo";

import { App } from "./app/app";

registerRootComponent(App);
