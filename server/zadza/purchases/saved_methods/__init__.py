"""The wallet numbers and card tokens that a buyer keeps."""
