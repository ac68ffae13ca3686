import * as SplashScreen from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { reportCaughtError } from "@/lib/crashes/crash-reports";

type ErrorBoundaryProps = { children: (hasRecovered: boolean) => ReactNode };
type ErrorBoundaryState = { status: "running" | "failed" | "recovered" };

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { status: "running" };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: "failed" };
  }

  componentDidCatch(error: unknown): void {
    SplashScreen.hide();
    reportCaughtError(error);
  }

  render(): ReactNode {
    const { status } = this.state;
    if (status !== "failed") return this.props.children(status === "recovered");

    return (
      <View role="alert" className="flex-1 bg-background">
        <EmptyState
          icon="triangle-alert"
          title="Something went wrong"
          message="Your edits and photos are still on this device."
        >
          <Button
            variant="primary"
            size="large"
            label="Back to Auctions"
            onPress={() => this.setState({ status: "recovered" })}
          />
        </EmptyState>
      </View>
    );
  }
}
