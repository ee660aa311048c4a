"""The catalog of packaged products. It stores label facts; the app derives foods from them."""
