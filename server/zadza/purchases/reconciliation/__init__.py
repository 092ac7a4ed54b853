"""Starts each payment, queries its provider and applies the outcome."""
