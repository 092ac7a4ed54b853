def test_response_is_json_whatever_the_accept_header(client):
    response = client.get("/me", headers={"Accept": "text/html"})

    assert (response.status_code, response["Content-Type"]) == (200, "application/json")
