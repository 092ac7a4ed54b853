"""One adapter for each payment provider's protocol."""
