import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import { Component, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { i18n } from "@/lib/i18n";
import type { CrashReporter } from "@/services/types";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;

  children: ReactNode;
}

/** Reports a rendering error, and offers to mount `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  private readonly resetBoundary = (): void => {
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon={IconAlertTriangle}
        title={i18n.t("errors.crashTitle")}
        description={i18n.t("errors.crashMessage")}
        action={{ label: i18n.t("errors.backToHome"), onPress: this.resetBoundary }}
      />
    );
  }
}
