def get_error(response):
    """Returns the status and the error code."""
    return response.status_code, response.json()["code"]
