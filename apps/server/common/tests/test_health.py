def test_reports_ok_when_the_database_answers(client, db):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
