"""Runs the production settings on loopback, for the deployment tests and the benchmarks."""
