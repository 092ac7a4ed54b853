"""What a buyer does: orders, enters a code, cancels and retries."""
