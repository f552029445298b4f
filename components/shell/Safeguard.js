import { Component } from "react";
import { Breakdown } from "./Breakdown";

export class Safeguard extends Component {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  render() {
    const { children, helplines } = this.props;
    if (!this.state.broken) return children;
    return <Breakdown helplines={helplines} onRetry={() => this.setState({ broken: false })} />;
  }
}
