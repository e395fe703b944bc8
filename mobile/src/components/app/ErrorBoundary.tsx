import { Component, type ReactNode } from "react";

import type { CrashReporter } from "@/platform/crash-reporter";

import { CrashMessage } from "./CrashMessage";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.captureError(error, "render");
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
