"""Credit that is paid in by bank transfer."""
